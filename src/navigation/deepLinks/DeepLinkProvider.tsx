import { parseOrderDeepLink, type OrderLink } from '@patiowright/core';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useServices } from '../../services/ServicesContext';

export type PendingLink = { link: OrderLink; clearLink: () => void };

export const PendingLinkContext = createContext<PendingLink | undefined>(undefined);

/**
 * Holds the last link until a navigator can follow it. React Navigation's `linking` option would lose the link,
 * because signing in and switching teams both replace the navigation container.
 */
export function DeepLinkProvider({ children }: PropsWithChildren) {
  const { links, push, notifications } = useServices();
  const [link, setLink] = useState<OrderLink>();

  useEffect(() => {
    const stopFunctions = [links, push, notifications].map(source =>
      source.subscribeToLinks(url => setLink(parseOrderDeepLink(url))),
    );
    return () => stopFunctions.forEach(unsubscribe => unsubscribe());
  }, [links, push, notifications]);

  const pendingLink = useMemo(() => link && { link, clearLink: () => setLink(undefined) }, [link]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}
