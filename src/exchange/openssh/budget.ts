import { ImportError } from "../import-error";
import { MOST_STEPS } from "../limits";

/** Stops a config in which every host has to be tried against every block, before it freezes the app. */
export class Budget {
  private left = MOST_STEPS;

  spend(steps: number): void {
    this.left -= steps;
    if (this.left < 0) throw new ImportError("tooComplex");
  }
}
