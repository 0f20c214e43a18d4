"""The call state machine: a pure function from (state, event) to (state, gateway commands)."""
