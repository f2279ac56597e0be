export const posterPath = (slug: string) => `sample/${slug}-poster.webp`;

export const backdropPaths = (slug: string) =>
  [`sample/${slug}-scene.webp`, `sample/${slug}-emblem.webp`] as const;
