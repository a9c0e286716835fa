from pelmet.auth.password_reset import RESET_CODE_LIFETIME_MINUTES
from pelmet.jobs.queue import MailMessage


def build_reset_code_message(recipient: str, code: str) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject="Reset your Pelmet password",
        body=(
            f"Your code is {code}.\n\n"
            f"Enter it in Pelmet within {RESET_CODE_LIFETIME_MINUTES} minutes "
            "to choose a new password.\n\n"
            "If you didn't ask for this, you can ignore it. Your password hasn't changed.\n"
        ),
    )


def build_account_deleted_message(recipient: str) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject="Your Pelmet account has been deleted",
        body=(
            "We've deleted your Pelmet account, along with its products, schemes, customers, "
            "orders and photos.\n\nThank you for using Pelmet.\n"
        ),
    )
