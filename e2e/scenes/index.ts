import type { Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';
import type { Mood } from '@/mood/types';
import type { Settings } from '@/store/settings';
import { comeToRest, openApp } from '../support/app';
import type { StandIn } from '../standIn';
import { discoveryScenes } from './discovery';
import { editorScenes } from './editor';
import { homeScenes } from './home';
import { notebookScenes } from './notebook';
import type { Scene } from './types';

export const SCENES: Scene[] = [
  ...homeScenes,
  ...discoveryScenes,
  ...editorScenes,
  ...notebookScenes,
];

export const pictureOf = (scene: Scene, mood: Mood) =>
  `build/scenes/${kebabCase(scene.name)}-${mood.id}.png`;

export async function showScene(
  scene: Scene,
  page: Page,
  standIn: StandIn,
  settings?: Partial<Settings>,
) {
  await scene.prepare?.(standIn);
  await openApp(page, settings);
  await scene.reach(page, standIn);
  await comeToRest(page);
}
