// All that Home's first frame does not need. In a browser it is one later download.
export { Overlays } from '@/components/Overlays';
export { About } from '@/pages/About';
export { Detail } from '@/pages/Detail';
export { Editor } from '@/pages/Editor';
export { Notebook } from '@/pages/Notebook';
export { Scrapbook } from '@/pages/Notebook/Scrapbook';
export { Search } from '@/pages/Search';
export { Settings } from '@/pages/Settings';
export { ContentChoice } from '@/pages/Settings/ContentChoice';
export { Trailer } from '@/pages/Trailer';
