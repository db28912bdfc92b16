export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredText {
  text: string;
  /** The visible part of each line. */
  lineBoxes: Box[];
  /** Texts of different layers (a list and the tab bar above it) may cover each other. */
  layerIndex: number;
  isTruncated: boolean;
  isOutsideWindow: boolean;
  /** Words and amounts that wrap in their middle. */
  brokenWords: string[];
}

export interface MeasuredControl {
  name: string;
  width: number;
  height: number;
  isOutsideWindow: boolean;
}

export interface PageMeasurements {
  texts: MeasuredText[];
  controls: MeasuredControl[];
}

/** Measures the topmost screen or sheet. It runs in the browser, so it can use no outer value. */
export function measurePage(): PageMeasurements {
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem]';
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const layers: (Element | undefined)[] = [];

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isShown(element: Element): boolean {
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.parentElement?.closest('[aria-hidden="true"]:has([role=button])')
    );
  }

  function measureLines(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function intersectBoxes(first: Box, second: Box): Box {
    return {
      left: Math.max(first.left, second.left),
      top: Math.max(first.top, second.top),
      right: Math.min(first.right, second.right),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  /** The content of a horizontal list may extend past the window. */
  function isOutsideWindow(element: Element | null, { left, right }: Box): boolean {
    return (
      (left < -1 || right > innerWidth + 1) &&
      !listAncestors(element).some((ancestor) => getComputedStyle(ancestor).overflowX === 'auto')
    );
  }

  function measureControl(element: Element): MeasuredControl {
    const box = element.getBoundingClientRect();
    return {
      name: element.ariaLabel ?? element.textContent,
      width: box.width,
      height: box.height,
      isOutsideWindow: isOutsideWindow(element, box),
    };
  }

  function measureText(node: Text): MeasuredText {
    const ancestors = listAncestors(node.parentElement).map((element) => ({
      element,
      style: getComputedStyle(element),
    }));
    const scrollIndex = ancestors.findIndex(({ style }) => style.overflow.includes('auto'));
    const clipBoxes = ancestors
      .slice(0, scrollIndex < 0 ? undefined : scrollIndex)
      .filter(({ style }) => style.overflowX !== 'visible')
      .map(({ element }) => element.getBoundingClientRect());
    const lines = measureLines(node);
    const lineBoxes = lines.map((line) => clipBoxes.reduce<Box>(intersectBoxes, line));
    const layer = ancestors.find(
      ({ style }) => style.overflow.includes('auto') || /absolute|sticky/.test(style.position),
    )?.element;
    if (!layers.includes(layer)) layers.push(layer);

    return {
      text: node.data,
      lineBoxes,
      layerIndex: layers.indexOf(layer),
      isTruncated: lineBoxes.some(
        (box, index) =>
          box.right - box.left < lines[index]!.width - 1 ||
          box.bottom - box.top < lines[index]!.height / 2,
      ),
      isOutsideWindow: lineBoxes.some((box) => isOutsideWindow(node.parentElement, box)),
      brokenWords: [...node.data.matchAll(/[^ \n/–—-]+/g)]
        .filter(({ 0: word, index }) => {
          const tops = measureLines(node, index, index + word.length).map(({ top }) => top);
          return new Set(tops).size > 1;
        })
        .map(([word]) => word),
    };
  }

  const elements = [...root.querySelectorAll('*')].filter(isShown);
  return {
    texts: elements
      .flatMap((element) => [...element.childNodes])
      .filter((node): node is Text => node instanceof Text && /[\p{L}\d]/u.test(node.data))
      .map(measureText),
    controls: elements.filter((element) => element.matches(CONTROL_SELECTOR)).map(measureControl),
  };
}
