export type Bounds = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

export type TextBox = {
  text: string;
  /** The bounds of each word, or of the whole element if the text is truncated. */
  fragments: Bounds[];
  /** Text boxes with different indexes may cover each other. */
  layerIndex: number;
  /** Ends in an ellipsis. */
  isTruncated: boolean;
  /** Extends past the viewport or a clipping container, on an axis on which it cannot be scrolled. */
  isClipped: boolean;
};

/** Measures every visible text node. `page.evaluate` serializes this function, so its helpers are nested. */
export function measureTextBoxes(): TextBox[] {
  const LAYER_SELECTOR = 'svg, [role=dialog], [role=alertdialog], [aria-hidden=true], :has(> [role=alert])';
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;
  const elements = [...document.querySelectorAll('body, body *')];

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Drops the space above and below the glyphs, in which tightly set lines overlap. */
  function getGlyphBounds({ left, top, right, bottom, height }: DOMRect): Bounds {
    return { left: left + 1, right: right - 1, top: top + height / 5, bottom: bottom - height / 5 };
  }

  function hasEllipsis(element: Element): boolean {
    const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    const isTooWide = element.scrollWidth > element.clientWidth;
    return (textOverflow === 'ellipsis' && isTooWide) || (webkitLineClamp !== 'none' && hasHiddenLine);
  }

  function isFragmentClipped(fragment: Bounds, ancestors: Element[]): boolean {
    return AXES.some(({ overflow, start, end }) => {
      const scrollerIndex = ancestors.findIndex(ancestor => /auto|scroll/.test(getComputedStyle(ancestor)[overflow]));
      return (scrollerIndex < 0 ? ancestors : ancestors.slice(0, scrollerIndex))
        .filter(ancestor => getComputedStyle(ancestor)[overflow] !== 'visible')
        .map(ancestor => ancestor.getBoundingClientRect())
        .some(container => fragment[start] < container[start] || fragment[end] > container[end]);
    });
  }

  function isLayer(element: Element): boolean {
    return element.matches(LAYER_SELECTOR) || /auto|scroll/.test(getComputedStyle(element).overflow);
  }

  /** Leaves out the spaces, since one at the end of a line may hang outside its element. */
  function measureWords(node: Node): DOMRect[] {
    return [...(node.textContent ?? '').matchAll(/\S+/g)].flatMap(match => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return [...range.getClientRects()];
    });
  }

  function measureTextBox(node: Node): TextBox {
    const ancestors = listAncestors(node.parentElement);
    const truncatedElement = ancestors.find(hasEllipsis);
    const fragments = (truncatedElement ? [truncatedElement.getBoundingClientRect()] : measureWords(node)).map(
      getGlyphBounds,
    );
    return {
      text: (truncatedElement ?? node).textContent ?? '',
      fragments,
      layerIndex: elements.indexOf(ancestors.find(isLayer) ?? document.body),
      isTruncated: Boolean(truncatedElement),
      // A zoomed drawing is panned by a gesture, not by a scroller.
      isClipped:
        !node.parentElement?.closest('svg') && fragments.some(fragment => isFragmentClipped(fragment, ancestors)),
    };
  }

  return elements
    .filter(element => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE && node.textContent?.trim())
    .map(measureTextBox);
}
