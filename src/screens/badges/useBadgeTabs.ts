import { useState } from 'react';
import { t } from '@/i18n';

/** Returns the props of `UnderlineTabs` for a badge list. The first of `tabNames` starts selected. */
export function useBadgeTabs<Name extends 'required' | 'elective' | 'partial'>(
  tabNames: readonly [Name, ...Name[]],
) {
  const [value, onChange] = useState(tabNames[0]);
  const tabs = tabNames.map((name) => ({ value: name, label: t(`badges.${name}`) }));
  return { tabs, value, onChange };
}
