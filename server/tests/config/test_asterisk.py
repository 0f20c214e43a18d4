from configparser import ConfigParser
from pathlib import Path

RTP_CONFIG_PATH = Path(__file__).parents[3] / "deploy/asterisk/rtp.conf"
# The last entry of kRestrictedPorts in Chromium's net/base/port_util.cc.
HIGHEST_RESTRICTED_PORT = 10080


def test_rtp_ports_are_above_the_ports_that_chromium_restricts():
    config = ConfigParser()
    config.read_string(RTP_CONFIG_PATH.read_text())

    assert config.getint("general", "rtpstart") > HIGHEST_RESTRICTED_PORT
