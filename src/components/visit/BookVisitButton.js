// An outline button that opens the booking sheet for `lead`.

import { useState } from 'react';

import Button from '../ui/Button.js';
import BookVisitSheet from './BookVisitSheet.js';

export default function BookVisitButton({ lead, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="outline" onPress={() => setIsOpen(true)} {...buttonProps} />
      <BookVisitSheet lead={lead} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
