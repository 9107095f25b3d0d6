/**
 * Chooses the file at `filePath` on the press-box page. A test cannot operate the system's picker,
 * so the picker returns the handle that Chromium creates when the file is dropped on the page.
 */
export async function chooseGameFile(page, filePath) {
  await page.evaluate(() => {
    addEventListener("dragover", (event) => event.preventDefault());
    const handle = new Promise((resolve) => {
      addEventListener("drop", (event) => {
        event.preventDefault();
        resolve(event.dataTransfer.items[0].getAsFileSystemHandle());
      });
    });
    window.showOpenFilePicker = async () => [await handle];
  });
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [filePath], dragOperationsMask: 1 };
  for (const type of ["dragEnter", "dragOver", "drop"]) {
    await session.send("Input.dispatchDragEvent", { type, x: 100, y: 300, data });
  }
  await session.detach();
  await page.getByRole("button", { name: "Choose the game file" }).click();
}

export async function submitFeedKey(page, feedKey) {
  await page.getByLabel("Feed key").fill(feedKey);
  await page.getByRole("button", { name: "Continue" }).click();
}
