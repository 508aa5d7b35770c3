import type { Field } from '../answers/fields';
import type { Position } from '../navigation/rhumbLine';

/** A row of the conversion scheme, with one value per converted direction. */
export type SchemeRow = {
  label: string;
  values: string[];
  isResult: boolean;
};

/** The gradable core of a question, shared by tasks and drills. */
export type Exercise = {
  fields: Field[];
  scheme?: SchemeRow[];
  solutionSteps: string[];
  articleId: string;
};

export type Question = Exercise & {
  title: string;
  prompt: string;
};

export type SolutionDrawing =
  | { kind: 'course' | 'bearing' | 'offset'; start: Position; end: Position; label?: string }
  | { kind: 'observedPosition' | 'deadReckoningPosition'; position: Position; label: string };

export type TaskPart = Question & {
  /** Positions that the viewport shows when the part opens. */
  focus: Position[];
  /** Charted objects that the prompt names. */
  highlights: Position[];
  /** Drawn once the part is graded. */
  drawings: SolutionDrawing[];
};

export type Task = {
  title: string;
  parts: TaskPart[];
};
