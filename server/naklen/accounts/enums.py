from enum import StrEnum


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class MailLanguage(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"


class DeletionStepType(StrEnum):
    REVOKE_APPLE_TOKEN = "revoke_apple_token"
    SEND_CONFIRMATION = "send_confirmation"
