"""The format of a screening template. The phone evaluates its conditions and rules."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

TemplateId = Literal["general_adult", "child_under_5", "maternal"]
StepId = Literal["dangerSigns", "measurements", "symptoms"]


class TemplateModel(BaseModel):
    """Forbids unknown keys, so that a misspelt key in a template file cannot disable a rule."""

    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True, extra="forbid")


class Comparison(TemplateModel):
    """Compares `fact`, a field key or a derived value, with `value`. False if it is unknown."""

    fact: str
    op: Literal["eq", "lt", "lte", "gt", "gte", "answered"]
    value: bool | float | str | None = None


class AllCondition(TemplateModel):
    all: list["Condition"]


class AnyCondition(TemplateModel):
    any: list["Condition"]


class NoneCondition(TemplateModel):
    none: list["Condition"]


Condition = Comparison | AllCondition | AnyCondition | NoneCondition


class TemplateField(TemplateModel):
    key: str
    label_key: str
    hint_key: str | None = None
    hint_when: Condition | None = None
    type: Literal["number", "choice", "yes_no", "text"]
    step: StepId
    row: str | None = Field(None, description="Adjacent fields with the same row share a line.")
    visible_when: Condition | None = None
    required: bool = False
    required_when: Condition | None = None
    danger_sign: bool = Field(False, description='Answered by "None of these".')
    continue_on: TemplateId | None = Field(None, description="The template that a yes leads to.")
    carried_over: bool = Field(False, description="Shown only with a value from another template.")
    options: list[str] | None = None
    max_length: int | None = None
    unit: str | None = None
    min: float | None = None
    max: float | None = None
    integer: bool = False
    less_than_field: str | None = None
    unit_field: str | None = Field(None, description="The choice field that holds the input unit.")
    unit_divisors: dict[str, float] | None = Field(None, description="From input unit to `unit`.")
    mistaken_unit_factor: float | None = Field(None, description="From a likely wrong unit.")
    plausible_change: float | None = Field(None, description="Largest change that is not queried.")
    indicators: list[Literal["bmi", "muacClass", "waz", "haz", "whz"]] | None = None


class TemplateRule(TemplateModel):
    """Adds `finding` when `when` holds. Of several rules for a finding, the highest level wins."""

    finding: str
    level: Literal["advisory", "routine", "urgent", "emergency"]
    field: str = Field(description="The field that the form highlights.")
    when: Condition


class ScreeningTemplate(TemplateModel):
    id: TemplateId
    version: int
    steps: list[StepId]
    fields: list[TemplateField]
    rules: list[TemplateRule]
