// All that Home's first frame does not need. In a browser it is one later download.
export { Overlays } from '@/components/Overlays';
export { Detail } from '@/pages/Detail';
export { Editor } from '@/pages/Editor';
export { Search } from '@/pages/Search';
export { Settings } from '@/pages/Settings';
export { Trailer } from '@/pages/Trailer';
