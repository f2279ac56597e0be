import { Surface, type SurfaceProps } from './Surface';
import { Tape, type TapePlace } from './Tape';

interface Props extends SurfaceProps {
  /** Degrees. */
  tilt?: number;
  tape?: readonly TapePlace[];
  tapeLength?: number;
}

/** A piece of card stuck on the page, with its shadow falling away from the light. */
export function Card({
  tilt = 0,
  tape = [],
  tapeLength,
  style,
  children,
  ...props
}: Props) {
  return (
    <Surface
      fill="card"
      lift={1}
      {...props}
      style={[
        { borderRadius: 3, transform: [{ rotate: `${tilt}deg` }] },
        style,
      ]}
    >
      {children}
      {tape.map(place => (
        <Tape key={place} at={place} length={tapeLength} tilt={-tilt * 2.5} />
      ))}
    </Surface>
  );
}
