// All that Home's first frame does not need. In a browser it is one later download.
export { Overlays } from '@/components/Overlays';
export { Settings } from '@/pages/Settings';
