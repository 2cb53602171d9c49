import { useRef, useState } from 'react';

/** Runs the async `action` once at a time; a second call while it runs is ignored. */
export function useSubmit(action) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);

  async function submit(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting, error };
}
