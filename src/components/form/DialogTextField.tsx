import { useState, type ComponentProps, type ReactElement } from 'react';

import { TextField } from './TextField';

/** Holds its own text, from `value` on: a value passed through a dialog's portal arrives late and moves the cursor. */
export function DialogTextField({
  value,
  onChange,
  ...props
}: ComponentProps<typeof TextField>): ReactElement {
  const [typed, setTyped] = useState(value);

  function change(text: string): void {
    setTyped(text);
    onChange(text);
  }
  return <TextField {...props} value={typed} onChange={change} />;
}
