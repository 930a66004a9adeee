from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink


def create_smtp_sink(*, port: int) -> Controller:
    return Controller(Sink(), hostname="127.0.0.1", port=port)
