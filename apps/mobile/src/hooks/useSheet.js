import { useState } from 'react';

/** The state of a sheet about one `subject`. The subject stays set while the sheet fades out. */
export function useSheet() {
  const [subject, setSubject] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  function open(nextSubject) {
    setSubject(nextSubject);
    setIsVisible(true);
  }

  return { subject, isVisible, open, close: () => setIsVisible(false) };
}
