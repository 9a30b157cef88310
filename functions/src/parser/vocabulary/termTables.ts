import { ARABIC_CONVERSATION } from './ar/conversation';
import { ARABIC_DIRECTION } from './ar/direction';
import { ARABIC_FOOD } from './ar/food';
import { ARABIC_GRAMMAR } from './ar/grammar';
import { ARABIC_LEISURE } from './ar/leisure';
import { ARABIC_LIVING } from './ar/living';
import { ARABIC_NUMBERS } from './ar/numbers';
import { ARABIC_DISHES } from './ar/regional/dishes';
import { ARABIC_GOODS } from './ar/regional/goods';
import { ARABIC_GROCERIES } from './ar/regional/groceries';
import { ARABIC_SERVICES } from './ar/regional/services';
import { ARABIC_REMARKS } from './ar/remarks';
import { ARABIC_TIME } from './ar/time';
import { CURRENCIES } from './currencies';
import { ENGLISH_CONVERSATION } from './en/conversation';
import { ENGLISH_DIRECTION } from './en/direction';
import { ENGLISH_FOOD } from './en/food';
import { ENGLISH_GRAMMAR } from './en/grammar';
import { ENGLISH_LEISURE } from './en/leisure';
import { ENGLISH_LIVING } from './en/living';
import { ENGLISH_NUMBERS } from './en/numbers';
import { ENGLISH_DISHES } from './en/regional/dishes';
import { ENGLISH_FOOD_MERCHANTS } from './en/regional/foodMerchants';
import { ENGLISH_GOODS } from './en/regional/goods';
import { ENGLISH_HEALTH } from './en/regional/health';
import { ENGLISH_INGREDIENTS } from './en/regional/ingredients';
import { ENGLISH_PASTIMES } from './en/regional/pastimes';
import { ENGLISH_TRANSPORT } from './en/regional/transport';
import { ENGLISH_UTILITIES } from './en/regional/utilities';
import { ENGLISH_REMARKS } from './en/remarks';
import { ENGLISH_TIME } from './en/time';
import { SYMBOLS } from './symbols';
import type { TermTable } from './termTable';

/** Regional and less common items and merchants. */
const REGIONAL_TERMS: TermTable = [
  ENGLISH_DISHES,
  ENGLISH_FOOD_MERCHANTS,
  ENGLISH_GOODS,
  ENGLISH_HEALTH,
  ENGLISH_INGREDIENTS,
  ENGLISH_PASTIMES,
  ENGLISH_TRANSPORT,
  ENGLISH_UTILITIES,
  ARABIC_DISHES,
  ARABIC_GOODS,
  ARABIC_GROCERIES,
  ARABIC_SERVICES,
].flatMap((table) => table.map((row) => ({ ...row, requiresExactSpelling: true })));

/** Every table of the vocabulary. A term that several rows list has all of their definitions. */
export const TERM_TABLES: readonly TermTable[] = [
  SYMBOLS,
  CURRENCIES,
  ENGLISH_GRAMMAR,
  ENGLISH_REMARKS,
  ENGLISH_NUMBERS,
  ENGLISH_TIME,
  ENGLISH_DIRECTION,
  ENGLISH_CONVERSATION,
  ENGLISH_FOOD,
  ENGLISH_LIVING,
  ENGLISH_LEISURE,
  ARABIC_GRAMMAR,
  ARABIC_REMARKS,
  ARABIC_NUMBERS,
  ARABIC_TIME,
  ARABIC_DIRECTION,
  ARABIC_CONVERSATION,
  ARABIC_FOOD,
  ARABIC_LIVING,
  ARABIC_LEISURE,
  REGIONAL_TERMS,
];
