"""Imports every model, so that `metadata` describes the whole schema."""

from hodi.activity import models as activity_models
from hodi.auth import models as auth_models
from hodi.db import Base
from hodi.exports import models as export_models
from hodi.facilities import models as facility_models
from hodi.invites import models as invite_models
from hodi.organizations import models as organization_models
from hodi.patients import models as patient_models
from hodi.referrals import models as referral_models
from hodi.screenings import models as screening_models
from hodi.sync import models as sync_models
from hodi.tasks import models as task_models
from hodi.users import models as user_models

metadata = Base.metadata
