class StandInPushSender:
    pass
