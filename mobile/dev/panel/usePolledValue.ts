import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Follows a stand-in's mutable state, which emits no events. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  const updateValue = useEffectEvent(() => setValue(readValue()));

  useEffect(() => {
    const timer = setInterval(() => updateValue(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return value;
}
