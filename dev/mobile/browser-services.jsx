import { isValidDay } from '@xincheng/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../mobile/src/components/Button';
import { TextField } from '../../mobile/src/components/fields/TextField';
import { Sheet } from '../../mobile/src/components/Sheet';
import { browser } from '../../mobile/src/services/browser';

// Stand-ins for what the browser preview lacks.

const WINDOW_POLL_MS = 200;

export const browserSecureStore = {
  getItem: async (name) => localStorage.getItem(name),
  setItem: async (name, value) => localStorage.setItem(name, value),
};

function DayInput({ initialDay, onSelect }) {
  const { t } = useTranslation();
  const [day, setDay] = useState(initialDay);
  return (
    <>
      <TextField label="YYYY-MM-DD" value={day} onChange={setDay} />
      <Button
        label={t('common.done')}
        isDisabled={!isValidDay(day)}
        onPress={() => onSelect(day)}
      />
    </>
  );
}

function BrowserDatePicker({ isOpen, title, onClose, ...inputProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DayInput {...inputProps} />
    </Sheet>
  );
}

async function pickFiles({ mimeTypes = ['*/*'], isMultiple = false } = {}) {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
    base64: true,
  });
  return (assets ?? []).map(({ name, size, base64 }) => ({
    name,
    sizeBytes: size,
    readBase64: async () => base64.split(',')[1] ?? '',
  }));
}

async function downloadFile({ name, mimeType, base64 }) {
  const href = `data:${mimeType};base64,${base64}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function readWindowUrl(popup) {
  try {
    return popup.location.href;
  } catch {
    // The browser hides the URL while the window shows another origin.
    return '';
  }
}

function openSession(url, returnUrl) {
  const popup = window.open(url, '_blank', 'width=390,height=720');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const currentUrl = readWindowUrl(popup);
      const hasReturned = currentUrl.startsWith(returnUrl);
      if (!hasReturned && !popup.closed) return;
      clearInterval(timer);
      popup.close();
      resolve(hasReturned ? currentUrl : null);
    }, WINDOW_POLL_MS);
  });
}

export const browserServices = {
  DatePicker: BrowserDatePicker,
  files: { pickFiles, shareFile: downloadFile, removeTemporaryFiles() {} },
  browser: { ...browser, openSession },
};
