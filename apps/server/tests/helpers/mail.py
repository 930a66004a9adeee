from dev.smtp_sink import SmtpSink
from tsuzuri.mail.delivery import deliver_queued_emails


class Mailbox(SmtpSink):
    """A real SMTP server on the port that `context` sends to."""

    def __init__(self, context, **smtp_options):
        super().__init__(port=context.settings.smtp_port, **smtp_options)
        self.context = context

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.stop()

    def receive_emails(self, recipient):
        """Run the worker's delivery job, then return everything that `recipient` has received."""
        deliver_queued_emails(self.context)
        return self.list_emails(recipient)
