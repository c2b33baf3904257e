/** A pan gesture's `hitSlop` that leaves the screen's edge to iOS's swipe back. */
export const CLEAR_OF_BACK_SWIPE = { left: -24 };
