import { range } from 'es-toolkit';

import { fitCamera, getSymbolScale } from '@/chartwork/chart/camera';
import { projectPosition } from '@/chartwork/chart/projection';
import { getRevealedDrawings } from '@/chartwork/tasks/attempt';
import { createTask } from '@/chartwork/tasks/createTask';
import { layOutSolutionTags } from '@/chartwork/tasks/solutionTags';

/** The chart above the tallest sheet in a window of 390 x 844. */
const VIEWPORT = { width: 390, height: 348 };
const TOOLBAR_TOP = 276;
const GRIP_BOTTOM_OFFSET = 54;

const framedParts = range(200).flatMap((seed) => {
  const task = createTask(seed);
  return task.parts.map((part, partIndex) => ({
    name: `seed ${seed}, ${part.title}`,
    part,
    camera: fitCamera(part.focus.map(projectPosition), VIEWPORT),
    drawings: getRevealedDrawings(task, partIndex, true),
  }));
});

function hasCoveredHandle({ part, camera }) {
  return part.focus.some((position) => {
    const screenY = VIEWPORT.height / 2 + (projectPosition(position).y - camera.y) * camera.scale;
    return screenY + GRIP_BOTTOM_OFFSET > TOOLBAR_TOP;
  });
}

function hasOverlappingTags({ drawings, camera: { scale } }) {
  const chartUnitsPerSymbolUnit = getSymbolScale(scale) / scale;
  const boxes = layOutSolutionTags(drawings, scale).map((tag) => ({ ...tag, ...projectPosition(tag.center) }));
  return boxes.some((first, index) =>
    boxes
      .slice(index + 1)
      .some(
        (second) =>
          Math.abs(first.x - second.x) < ((first.width + second.width) / 2) * chartUnitsPerSymbolUnit &&
          Math.abs(first.y - second.y) < first.height * chartUnitsPerSymbolUnit,
      ),
  );
}

describe('the framed parts of 200 tasks', () => {
  it('keep the drag handle of every framed position above the toolbar', () => {
    expect(framedParts.filter(hasCoveredHandle).map(({ name }) => name)).toEqual([]);
  });

  it('have no overlapping solution tags', () => {
    expect(framedParts.filter(hasOverlappingTags).map(({ name }) => name)).toEqual([]);
  });
});
