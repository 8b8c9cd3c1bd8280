import { range } from 'es-toolkit';
import { MAX_SKILL_LEVEL } from '../../domain/resume/itemSchemas';
import type { RatedSkill } from '../content/resumeContent';
import { html, type Html } from './html';
import { getCirclePath } from './renderIcon';
import { renderField } from './renderText';

const CELL_SIZE = 10;

/** Returns SVG path data for one step of a meter, in a 10 × 10 cell whose left edge is at `x`. */
export type MeterShape = (x: number) => string;

export const getDotPath: MeterShape = (x) => getCirclePath(x + 5, 5, 3.5);

function renderMeter(level: number, getStepPath: MeterShape): Html {
  const stepPaths = range(MAX_SKILL_LEVEL).map((index) => getStepPath(index * CELL_SIZE));
  return html`<svg class="meter" viewBox="0 0 50 10" preserveAspectRatio="none">
    <path class="meter-filled" d="${stepPaths.slice(0, level)}" />
    <path class="meter-empty" d="${stepPaths.slice(level)}" />
  </svg>`;
}

/** Renders the skill's name, followed by a five-step meter unless its level is 0. */
export function renderMeteredSkill({ text, level }: RatedSkill, getStepPath: MeterShape): Html {
  const content = [renderField('skill-name', text), level > 0 && renderMeter(level, getStepPath)];
  return html`<span class="skill">${content}</span>`;
}
