import { appendFile, rename, writeFile } from "node:fs/promises";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";

/** Lines differ in length, so that wrapped rows differ in height. */
const numbered = (from: number, to: number) =>
  Array.from(
    { length: to - from + 1 },
    (_, index) => `line ${from + index} ${"word ".repeat((index * 7) % 23)}\n`,
  ).join("");

async function openLog({ app, page, practice }) {
  const path = `${practice.home}/app.log`;
  await writeFile(path, numbered(1, 40_000));
  await app.openSession();
  await filesOf(page).show();
  const list = page.getByTestId("lines");
  /** Gives the numbers of the lines in view, from the top, after some frames. */
  const inView = () =>
    list.evaluate(async (element) => {
      for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
      const { top, bottom } = element.getBoundingClientRect();
      return Array.from(element.querySelectorAll("[data-testid=line]"), (row) => ({
        row,
        box: row.getBoundingClientRect(),
      }))
        .filter(({ box }) => box.bottom > top + 1 && box.top < bottom)
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ row }) => Number(row.textContent.split(" ")[1]));
    });
  return {
    path,
    line: (number: number) => page.getByTestId("line").filter({ hasText: new RegExp(`^line ${number} `) }),
    /** The list moves while it measures its rows, and is blank for a moment if it is scrolled just as rows are added. */
    async linesAtRest() {
      let numbers = await inView();
      await expect(async () => {
        const before = numbers;
        numbers = await inView();
        expect(numbers).not.toEqual([]);
        expect(numbers).toEqual(before);
      }).toPass({ intervals: [0] });
      return numbers;
    },
    scroll: (distance: number) => list.evaluate((element, by) => (element.scrollTop += by), distance),
  };
}

test("a log that is too large to edit is followed, through a rotation and a new launch", async ({
  app,
  page,
  practice,
}) => {
  const { path, line, scroll } = await openLog({ app, page, practice });
  await filesOf(page).act("app.log", "Open in editor");
  await app.button("View").click();
  await expect(line(40_000)).toBeInViewport();

  await appendFile(path, numbered(40_001, 40_030));
  await expect(line(40_030)).toBeInViewport();
  await appendFile(path, numbered(40_031, 50_000));
  await expect(line(50_000)).toBeInViewport();
  await rename(path, `${path}.1`);
  await writeFile(path, numbered(50_001, 50_002));
  await expect(line(50_002)).toBeInViewport();
  await expect(page.getByText("The file was replaced")).toBeInViewport();

  const follow = page.getByRole("switch", { name: "Follow new lines" });
  await expect(follow).toBeChecked();
  await scroll(-300);
  await expect(follow).not.toBeChecked();

  await page.reload({ waitUntil: "commit" });
  await expect(line(50_002)).toBeInViewport();
  await app.button("Back").click();
  await expect(filesOf(page).row("app.log")).toBeVisible();
});

test("scrolling from a percentage passes every line in order, both ways", async ({ app, page, practice }) => {
  const { line, linesAtRest, scroll } = await openLog({ app, page, practice });
  await filesOf(page).act("app.log", "View");
  await app.button("Go to start").click();
  await expect(line(1)).toBeInViewport();
  await page.getByRole("button", { name: "Go to position" }).click();
  await filesOf(page).type("Percentage", "50 %");
  await expect(app.button("Go to position, 50%")).toBeVisible();
  await expect.poll(async () => Math.round((await linesAtRest())[0] / 1000)).toBe(20);

  let [top] = await linesAtRest();
  for (const size of [{ width: 844, height: 390 }, page.viewportSize()]) {
    await page.setViewportSize(size);
    await expect.poll(async () => (await linesAtRest())[0]).toBe(top);
  }
  await page.getByRole("switch", { name: "Wrap lines" }).click();
  await expect.poll(async () => (await linesAtRest())[0]).toBe(top);
  // Each step is 200 unwrapped rows, and the steps go further than the viewer holds.
  for (const rows of [...Array(9).fill(-200), ...Array(9).fill(200)]) {
    const wanted = top + rows;
    // Scrolling stops at the edge of the rows that have been read, so a step can take more than one go.
    while (top !== wanted) {
      await scroll((wanted - top) * 20);
      const numbers = await linesAtRest();
      [top] = numbers;
      expect(Math.abs(top - wanted)).toBeLessThanOrEqual(200);
      expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
    }
  }
});

test("a match leads to its context, whose lines can be copied", async ({ app, context, page, practice }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const { line } = await openLog({ app, page, practice });
  await filesOf(page).act("app.log", "View");
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("LINE 1234");
  await page.keyboard.press("Enter");
  await expect(page.getByText("11 lines")).toBeVisible();

  await line(12_345).click();
  await expect(page.getByText("7/11")).toBeVisible();
  await expect(line(12_345)).toBeInViewport();
  await line(12_344).click();
  await line(12_346).click();
  await app.button("Copy").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^line 12344 [a-z ]*\nline 12345 [a-z ]*\nline 12346 [a-z ]*$/);

  await app.button("All matches").click();
  await line(1234).click();
  await expect(line(1235)).toBeInViewport();
});
