/** Runs in the page. Resolves after 8 frames without a DOM mutation, or after 2 s of continuous animation. */
export async function waitForIdleDom(): Promise<void> {
  const idleFrameCount = 8;
  const deadlineMs = performance.now() + 2000;

  let remainingFrameCount = idleFrameCount;
  const observer = new MutationObserver(() => (remainingFrameCount = idleFrameCount));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

  await document.fonts.ready;
  while (remainingFrameCount-- > 0 && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();

  const finiteAnimations = document
    .getAnimations()
    .filter((animation) => animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity);
  await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
}
