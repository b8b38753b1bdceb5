/** Waits until nothing on the page moves or fades from one frame to the next. */
export const settle = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const pose = () =>
      [...document.querySelectorAll('#root *')]
        .map((element) => `${element.getBoundingClientRect().top} ${element.style.opacity}`)
        .join();
    for (let before = '', stillFrames = 0; stillFrames < 3;) {
      await new Promise(requestAnimationFrame);
      const now = pose();
      stillFrames = now === before ? stillFrames + 1 : 0;
      before = now;
    }
  });
