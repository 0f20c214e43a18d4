"""The voice gateway for Asterisk 22, controlled over ARI and configured by deploy/asterisk."""
