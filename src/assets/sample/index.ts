export const SAMPLE_PICTURES = new Map<string, number>([]);
