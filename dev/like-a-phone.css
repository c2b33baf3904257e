/*
 * On a phone, a screen under another keeps its layout. In a browser the router takes it away, so that every row
 * measures nothing and a list draws all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}

/* On a phone, text that may shrink breaks inside a long word such as a fingerprint. A browser would let it overflow. */
:where(.shrink, .flex-1) {
  min-width: 0;
}
