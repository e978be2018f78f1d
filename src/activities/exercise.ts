import type { Sentence } from '../course/route';
import type { Answer } from '../learning/progress';
import type { Withdraw } from '../state/answers';

/** What Unit, Review and placement hand to a scored exercise. */
export interface ExerciseProps {
  sentence: Sentence;
  /** Called once, as soon as the outcome is known. Gives a way to take a saved answer back. */
  onAnswer: (answer: Answer) => Withdraw | undefined;
  onContinue: () => void;
}
