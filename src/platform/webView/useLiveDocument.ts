import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { HtmlViewProps } from '../../services/interfaces/views';

interface LiveDocument {
  /** The only document that the view navigates to. */
  initialHtml: string;
  handleInitialLoad: () => void;
}

/** Loads the first `html` by navigation, and passes each later one to `replaceDocument` once that has finished. */
export function useLiveDocument(
  { html, onLoad }: Pick<HtmlViewProps, 'html' | 'onLoad'>,
  replaceDocument: (html: string) => void,
): LiveDocument {
  const [initialHtml] = useState(html);
  const [hasLoaded, setHasLoaded] = useState(false);
  const displayedHtmlRef = useRef(html);

  const displayHtml = useEffectEvent((nextHtml: string) => {
    if (nextHtml === displayedHtmlRef.current) onLoad?.();
    else replaceDocument(nextHtml);
    displayedHtmlRef.current = nextHtml;
  });

  useEffect(() => {
    if (hasLoaded) displayHtml(html);
  }, [hasLoaded, html]);

  return { initialHtml, handleInitialLoad: () => setHasLoaded(true) };
}
