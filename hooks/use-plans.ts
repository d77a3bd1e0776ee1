import { useCallback, useEffect, useRef, useState } from 'react';
import type { Plan } from '@/types/subscription';
import { messageOf } from '@/utils/errors';
import { useApp } from './use-app';

interface Plans {
  /** Empty while loading, and after an error. */
  plans: Plan[];
  error: string | null;
}

/** The store's plans, loaded now and whenever the phone goes offline or online. */
export function usePlans(): Plans & { reload(): void } {
  const { billing, device } = useApp().services;
  const [state, setState] = useState<Plans>({ plans: [], error: null });
  const loadCount = useRef(0);

  const reload = useCallback(async () => {
    const thisLoad = ++loadCount.current;
    setState({ plans: [], error: null });
    const loaded = await billing.loadPlans().then(
      (plans) => ({ plans, error: null }),
      (error) => ({ plans: [], error: messageOf(error) }),
    );
    if (thisLoad === loadCount.current) setState(loaded);
  }, [billing]);

  useEffect(() => {
    let wasOnline: boolean | undefined;
    return device.watchOnline((isOnline) => {
      if (isOnline !== wasOnline) void reload();
      wasOnline = isOnline;
    });
  }, [device, reload]);

  return { ...state, reload };
}
