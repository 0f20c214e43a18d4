from ringfolk.accounts.models import Role, User
from ringfolk.core.compiled_queries import CompiledQuery, Parameter

USER_BY_EMAIL = CompiledQuery(User.objects.filter(email=Parameter("email")))
USER_WITH_WORKSPACE = CompiledQuery(User.objects.filter(id=Parameter("id")), related="workspace")
MEMBER_IDS = CompiledQuery(User.objects.filter(role=Role.MEMBER, id__any=Parameter("ids")).values_list("id"))


def test_each_execution_uses_its_own_arguments(admin, member):
    users = [USER_BY_EMAIL.fetch_first(email=user.email) for user in (admin, member)]

    assert users == [admin, member]


def test_related_row_loads_in_the_same_query(admin, workspace, django_assert_num_queries):
    with django_assert_num_queries(1):
        user = USER_WITH_WORKSPACE.fetch_first(id=admin.id)

        assert (user.name, user.workspace.name) == (admin.name, workspace.name)


def test_argument_is_never_sql(admin):
    assert USER_BY_EMAIL.fetch_all(email="%s' OR '1' = '1") == []


def test_constant_conditions_apply_beside_parameters(admin, member):
    assert MEMBER_IDS.fetch_rows(ids=[admin.id, member.id]) == [(member.id,)]


def test_empty_list_matches_no_row(member):
    assert MEMBER_IDS.fetch_rows(ids=[]) == []
