import { type Categories, categoriesOf } from '@/domain/categories/categories';

import { selectGarage } from './selectors';
import type { RootState } from './store';

// Apart from the other selectors, which start-up loads.
export const selectCategories = (state: RootState): Categories =>
  categoriesOf(selectGarage(state).records.category);
