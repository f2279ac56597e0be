import { SAMPLE_PICTURES } from '@/assets/sample';

/** The bundled asset behind a path of the sample catalogue. */
export const samplePicture = (path: string) => SAMPLE_PICTURES[path];
