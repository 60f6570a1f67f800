from uuid import UUID

from hodi.api.schema import Schema, Text, Text100
from hodi.auth.fields import Code, Country, Email, NewPassword, Password, TimeZone
from hodi.users.models import Language
from hodi.users.schemas import User


class Organization(Schema):
    id: UUID
    name: str
    country: str
    time_zone: str


class Session(Schema):
    access_token: str
    refresh_token: str
    user: User
    organization: Organization


class RegisterOrganizationRequest(Schema):
    organization_name: Text100
    country: Country
    time_zone: TimeZone
    full_name: Text100
    email: Email
    password: NewPassword
    language: Language = "en"


class LoginRequest(Schema):
    email: Email
    password: Password


class AcceptInviteRequest(Schema):
    code: Code
    full_name: Text100
    password: NewPassword
    language: Language = "en"


class RefreshTokenRequest(Schema):
    refresh_token: Text


class ForgotPasswordRequest(Schema):
    email: Email


class ResetPasswordRequest(Schema):
    email: Email
    code: Code
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword
