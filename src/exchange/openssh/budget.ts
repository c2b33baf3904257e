import { ImportError } from "../import-error";
import { MOST_STEPS } from "../limits";

/** A budget stops a config in which every host has to be tried against every block, before it freezes the app. */
export class Budget {
  private left = MOST_STEPS;

  spend(steps: number): void {
    this.left -= steps;
    if (this.left < 0) throw new ImportError("tooComplex");
  }

  /** At worst each character of a pattern is compared with each of the name's. It is usually far fewer. */
  spendOnMatch(pattern: string, name: string): void {
    this.spend(1 + (pattern.length * name.length) / 16);
  }
}
