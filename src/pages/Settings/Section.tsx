import type { ReactNode } from 'react';
import tw from 'twrnc';
import { SectionHeading } from '@/components/SectionHeading';
import { Card } from '@/mood/look/Card';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card tape={['topRight']} tapeLength={54} style={tw`gap-1 px-4 py-3`}>
        {children}
      </Card>
    </>
  );
}
