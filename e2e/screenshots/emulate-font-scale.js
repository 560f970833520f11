// Runs in the page. A browser has no font scale, so this applies one as a phone would, with the
// limits that each Text and TextInput sets in its props.

function getScaleLimit(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (
    let fiber = element[fiberKey]?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

window.emulateFontScale = (fontScale) => {
  const elements = [
    ...document.querySelectorAll(':is([dir=auto], span, input):not([data-scaled])'),
  ];
  const originalSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });

  for (const { element, fontSize, lineHeight } of originalSizes) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
};
