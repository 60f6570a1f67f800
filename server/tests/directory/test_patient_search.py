import unicodedata

import pytest

from tests.paging import fetch_all_pages, list_ids

NAMES = [
    ("Ọláyínká", "Adéṣínà"),
    ("Émile", "N'Diaye"),
    ("Ɗanjuma", "Bello"),
    ("Ɔpoku", "Mensah"),
    ("አበበ", "ቢቂላ"),
]


@pytest.fixture
def _named_patients(factory, chw):
    for given_name, family_name in NAMES:
        factory.create_patient(chw, given_name=given_name, family_name=family_name)


def search_patients(client, **query):
    return client.get("/directory/patients", query_string=query).json["items"]


@pytest.mark.usefixtures("_named_patients")
@pytest.mark.parametrize(
    ("search", "given_name"),
    [
        ("olayinka", "Ọláyínká"),
        ("Ọláyínká", "Ọláyínká"),
        (unicodedata.normalize("NFD", "Ọláyínká"), "Ọláyínká"),
        ("EMILE", "Émile"),
        ("ndiaye", "Émile"),
        ("danjuma", "Ɗanjuma"),
        ("opoku", "Ɔpoku"),
        ("አበ", "አበበ"),
        ("n‘diaye", "Émile"),
        ("Mensah, Opoku", "Ɔpoku"),
        ("አበበ፡ቢቂላ", "አበበ"),
        ("mensah opo", "Ɔpoku"),
        (" opoku\u00a0 mensah ", "Ɔpoku"),
    ],
)
def test_name_is_found_as_people_type_it(admin_client, search, given_name):
    patients = search_patients(admin_client, search=search)

    assert [patient["givenName"] for patient in patients] == [given_name]


@pytest.mark.parametrize(
    "search", ["42", "pt-42", "PT-00042", "pt 42", "pt–42", "PT42", "neema 42"]
)
def test_short_code_is_found_with_or_without_prefix_and_zeros(admin_client, factory, chw, search):
    factory.create_patient(chw, short_code="PT-00420")
    patient = factory.create_patient(chw, short_code="PT-00042")

    assert list_ids(search_patients(admin_client, search=search)) == [str(patient.id)]


@pytest.mark.usefixtures("_named_patients")
@pytest.mark.parametrize("search", ["%", "_", "\\", "/", "emile bello", "9" * 100])
def test_wildcards_and_unknown_names_match_nothing(admin_client, search):
    assert search_patients(admin_client, search=search) == []


@pytest.mark.usefixtures("_named_patients")
def test_pages_are_in_name_order_ignoring_accents(admin_client):
    patients = fetch_all_pages(admin_client, "/directory/patients", limit=2)

    given_names = [patient["givenName"] for patient in patients]
    assert given_names == ["Ɗanjuma", "Émile", "Ọláyínká", "Ɔpoku", "አበበ"]


def test_active_filter_selects_inactive_patients(admin_client, factory, chw):
    factory.create_patient(chw)
    patient = factory.create_patient(chw, active=False)

    assert list_ids(search_patients(admin_client, active="false")) == [str(patient.id)]


def test_chw_filter_selects_that_caseload(admin_client, factory, chw, other_chw):
    factory.create_patient(chw)
    patient = factory.create_patient(other_chw)

    assert list_ids(search_patients(admin_client, assignedChwId=other_chw.id)) == [str(patient.id)]


def test_patients_of_another_organization_are_not_found(admin_client, factory, foreign_admin):
    patient = factory.create_patient(foreign_admin)

    assert search_patients(admin_client, search=patient.given_name) == []


def test_ligatures_and_kabiye_letters_match_plain_letters(admin_client, factory, chw):
    patient = factory.create_patient(chw, given_name="Lætitia", family_name="Kpɩzɩŋ")

    assert list_ids(search_patients(admin_client, search="laetitia kpizin")) == [str(patient.id)]
