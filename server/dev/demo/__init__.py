"""An invented hunting club. Rows are inserted directly, so that they can be backdated and committed atomically."""
