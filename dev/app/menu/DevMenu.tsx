import { useState } from 'react';
import { Pressable } from 'react-native';
import { Button } from '../../../client/src/components/buttons/Button';
import { Dialog } from '../../../client/src/components/dialogs/Dialog';
import { Icon } from '../../../client/src/components/icons/Icon';
import { useAdapters } from '../../../client/src/provider/AdaptersContext';
import { BillingMenuSection } from '../billing/BillingMenuSection';
import { PoseMenuSection } from '../pose/PoseMenuSection';
import { SignInMenuSection } from './SignInMenuSection';

/** Opens from a handle that fits inside the screens' left gutter. */
export function DevMenu() {
  const adapters = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/3 h-14 w-3.5 items-center justify-center rounded-r-lg bg-secondary opacity-50 active:opacity-100"
      >
        <Icon name="code" size={12} color="onSecondary" />
      </Pressable>
      {isOpen && (
        <Dialog title="Dev menu" onDismiss={() => setIsOpen(false)}>
          <SignInMenuSection />
          <PoseMenuSection />
          <BillingMenuSection adapters={adapters} />
          <Button variant="secondary" label="Close" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
