"""The customers of the demo workspace."""

from itertools import product

from dev.seed.team import DemoTeam
from ringfolk.contacts.models import Contact
from ringfolk.contacts.services import lock_contacts, save_contacts

JAMES = "+12125550163"
MARIA = "+17185550142"
BEN = "+16465550118"
LENA = "+16465550126"
NORA = "+19175550134"
HELEN = "+12125550187"
VICTOR = "+13475550159"
GRACE = "+19175550171"
HUDSON_SUPPLY = "+17185550190"
UNKNOWN_CALLER = "+17185550177"
# The counterparts of the generated history.
REGULARS = [f"+1{area_code}55501{line}" for area_code, line in product((929, 914, 516), range(10, 30))]

NAMED_CUSTOMERS = [
    ("James Okafor", "Okafor Realty", JAMES),
    ("Maria Santos", None, MARIA),
    ("Ben Carter", None, BEN),
    ("Lena Park", None, LENA),
    ("Nora Feldman", None, NORA),
    ("Helen Zhou", "Zhou Family Dental", HELEN),
    ("Victor Alvarez", "Alvarez Bakery", VICTOR),
    ("Grace Kim", None, GRACE),
    ("Hudson Supply Invoice Desk", "Hudson Supply", HUDSON_SUPPLY),
]
REGULAR_NAMES = [
    *("Aaron Blake", "Adriana Costa", "Amara Nwosu", "Bianca Romano", "Caleb Wright", "Carmen Muñoz"),
    *("Daniel O’Brien", "Deepa Nair", "Eli Rosen", "Elena Petrova", "Farah Haddad", "Frank Delgado"),
    *("Gabriel Silva", "Hannah Weiss", "Imani Brooks", "Isaac Cohen", "Jade Nguyen", "Jonas Berg"),
    *("Karen Doyle", "Kenji Mori", "Laila Aziz", "Luis Ortega", "Maya Thompson", "Miles Turner"),
    *("Naomi Clarke", "Omar Farouk", "Paula Kowalski", "Quentin Hayes", "Rachel Adler", "Ravi Menon"),
    *("Sofia Marino", "Sam Whitaker", "Tessa Lindqvist", "Uma Patel", "Vera Novak", "Walter Reyes"),
    *("Yasmin Khan", "Zoë Laurent"),
]


def seed_customers(team: DemoTeam) -> None:
    """Create the contacts. The regulars beyond `REGULAR_NAMES` stay unknown numbers."""
    regulars = [(name, None, e164) for name, e164 in zip(REGULAR_NAMES, REGULARS, strict=False)]
    contacts = [
        Contact(workspace=team.workspace, name=name, company=company, e164s=[e164])
        for name, company, e164 in [*NAMED_CUSTOMERS, *regulars]
    ]
    save_contacts(lock_contacts(team.workspace.id), contacts)
