import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import { CALCULATOR_KINDS } from './calculator-kinds';
import { CalculatorsScreen } from './CalculatorsScreen';
import { SchemeComparisonScreen } from './compare/SchemeComparisonScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { PensionGapScreen } from './pension/PensionGapScreen';
import { RetirementScreen } from './retirement/RetirementScreen';
import { LaborFeeScreen } from './salary/LaborFeeScreen';
import { SalaryScreen } from './salary/SalaryScreen';
import { SavedCalculationsScreen } from './SavedCalculationsScreen';

export { CalculatorSummary, RetirementHero } from './HomeCards';
export { usePolicy } from './use-policy';

function createCalculatorRoute(kind, component, order) {
  const { routeName, icon, hue } = CALCULATOR_KINDS[kind];
  return {
    name: routeName,
    component,
    titleKey: `calculators.${kind}.title`,
    descriptionKey: `calculators.${kind}.description`,
    section: 'insurance',
    order,
    icon,
    hue,
    isPublic: true,
  };
}

export const calculatorsFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Calculators',
      component: CalculatorsScreen,
      titleKey: 'sections.insurance',
      icon: Calculator,
      tab: { order: 2, labelKey: 'calculators.tab' },
      isPublic: true,
    },
    createCalculatorRoute('salary', SalaryScreen, 10),
    createCalculatorRoute('retirement', RetirementScreen, 20),
    createCalculatorRoute('pension', PensionGapScreen, 30),
    createCalculatorRoute('compare', SchemeComparisonScreen, 40),
    {
      name: 'LaborFee',
      component: LaborFeeScreen,
      titleKey: 'calculators.laborFee.title',
      descriptionKey: 'calculators.laborFee.description',
      section: 'insurance',
      order: 50,
      icon: HandCoins,
      hue: 'warning',
      isPublic: true,
    },
    {
      name: 'SavedCalculations',
      component: SavedCalculationsScreen,
      titleKey: 'calculators.history.title',
      descriptionKey: 'calculators.history.description',
      section: 'me',
      order: 20,
      icon: Bookmark,
      hue: 'teal',
    },
  ],
};
