import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

/** Undefined until the device has answered. */
export function useIsArSupported(): boolean | undefined {
  const { ar } = useServices();
  const [isSupported, setIsSupported] = useState<boolean>();
  useEffect(() => {
    ar.checkSupport().then(setIsSupported);
  }, [ar]);
  return isSupported;
}
