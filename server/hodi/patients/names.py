from hodi.patients.models import Patient

# The SQL expression for a patient's name as lists and reports show it.
PATIENT_NAME = Patient.given_name + " " + Patient.family_name
