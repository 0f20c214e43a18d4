"""Pictures and group texts over MM7 (3GPP TS 23.140)."""
