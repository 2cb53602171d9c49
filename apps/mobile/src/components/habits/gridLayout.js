import { CHECK_WINDOW_DAYS } from '@daystone/domain/schedule';
import { spacing } from '../../styles/layout';

export const DAY_COLUMN_WIDTH = 48;
export const PANEL_INSET = spacing.xs;
export const PANEL_PADDING = spacing.xs;
export const PANEL_WIDTH = (CHECK_WINDOW_DAYS + 1) * DAY_COLUMN_WIDTH + 2 * PANEL_PADDING;
