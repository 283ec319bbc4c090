import { useState, type ReactNode } from 'react';

import { Row, Sheet, type IconName } from '@/components/ui';

interface PickerRowProps {
  icon: IconName;
  title: string;
  value: string;
  hint?: string;
  children(close: () => void): ReactNode;
}

/** A setting that shows its value, and opens a sheet of choices. */
export function PickerRow({ icon, title, value, hint, children }: PickerRowProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Row icon={icon} title={title} subtitle={value} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} subtitle={hint} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
