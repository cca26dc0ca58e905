"""Every visibility and role rule, once, as SQL conditions that operations add to their queries."""
