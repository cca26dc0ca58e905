from dataclasses import dataclass
from datetime import timedelta
from textwrap import shorten
from uuid import uuid4

from dev.demo.accounts import CLUB_MEMBERS, DEMO_HUNTERS, UsersBySubject
from dev.demo.community import BELGIAN_GROUP, CLUB_GROUP, SWISS_GROUP, TRACKING_GROUP, WOODCOCK_GROUP, DemoGroup
from dev.demo.notifications import add_notification
from dev.demo.photos import Landscape, add_photo
from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.moderation.models import ContentFlag, FlagReason
from layon.notifications.models import NotificationKind
from layon.posts.comments import NOTIFICATION_EXCERPT_LENGTH
from layon.posts.models import Audience, Comment, Like, Post

REACTION_INTERVAL = timedelta(minutes=23)


@dataclass(frozen=True)
class DemoPost:
    author: str
    audience: Audience | DemoGroup
    age: timedelta
    text: str
    photos: tuple[Landscape, ...] = ()
    like_count: int = 0
    # (author, text)
    comments: tuple[tuple[str, str], ...] = ()
    # (reporter, reason, note)
    flags: tuple[tuple[str, FlagReason, str], ...] = ()


POSTS = (
    DemoPost(
        "claire",
        CLUB_GROUP,
        timedelta(hours=2),
        "Brume sur la Combe ce matin. Trois chevreuils au gagnage, à quarante mètres du mirador.",
        photos=("dawn", "autumn", "twilight"),
        like_count=11,
        comments=(
            ("henri", "La chevrette et ses deux jeunes, sûrement. Je les vois depuis le printemps."),
            ("sophie", "Quelle lumière ! Elle mérite le calendrier de l’association."),
            ("mathieu", "On laisse la Combe tranquille aujourd’hui, on commence par les Ronciers."),
        ),
    ),
    DemoPost(
        "yann",
        Audience.PUBLIC,
        timedelta(hours=21),
        "Première neige sur les crêtes du Jura. On lit la nuit du bois comme dans un livre.",
        photos=("winter", "twilight"),
        like_count=19,
        comments=(
            ("loic", "Déjà quarante centimètres chez nous au-dessus d’Evolène."),
            ("anne", "En Ardenne, on se contente de la drache."),
        ),
    ),
    DemoPost(
        "mathieu",
        CLUB_GROUP,
        timedelta(days=1, hours=4),
        "Miradors vérifiés et layons dégagés. Merci aux huit courageux ! L’échelle du poste 2 est toute neuve.",
        photos=("autumn",),
        like_count=10,
        comments=(("gerard", "Mes genoux vous remercient."), ("karim", "Je rapporte la débroussailleuse à la cabane.")),
    ),
    DemoPost(
        "luc",
        CLUB_GROUP,
        timedelta(days=2, hours=1),
        "Beaucoup de pieds frais à la coulée du ruisseau. Une compagnie d’une dizaine de bêtes, et un beau solitaire.",
        photos=("dusk",),
        like_count=7,
        comments=(("ines", "La souille était encore trouble hier soir."),),
    ),
    DemoPost(
        "franck",
        Audience.PUBLIC,
        timedelta(days=2, hours=6),
        "Jumelles et lunettes de battue à moitié prix, stock limité. Paiement d’avance, écrivez-moi vite.",
        flags=(("paul", FlagReason.SPAM, "Il publie la même annonce partout."), ("maud", FlagReason.SPAM, "")),
    ),
    DemoPost(
        "odile",
        WOODCOCK_GROUP,
        timedelta(days=3),
        "Cinq levées en deux heures aux Essarts, et le premier vrai arrêt d’Ulka. Pensez à garder les ailes.",
        like_count=6,
        comments=(("yann", "À quatorze mois, elle promet."), ("aline", "Le passage commence aussi côté vaudois.")),
    ),
    DemoPost(
        "anne",
        Audience.PUBLIC,
        timedelta(days=4, hours=3),
        "Fin de journée au Bois de Freyr. Rien au tableau, mais une harde de douze biches au coupe-feu.",
        photos=("dusk", "twilight"),
        like_count=16,
        comments=(("mathieu", "De quoi donner envie de faire la route."),),
    ),
    DemoPost(
        "sophie",
        Audience.FRIENDS,
        timedelta(days=5, hours=2),
        "Qui a une bonne recette de terrine de sanglier ? La mienne sort toujours trop sèche.",
        like_count=4,
        comments=(
            ("henri", "Un tiers de gorge de porc, et une nuit dans le savagnin."),
            ("odile", "Et cuisson au bain-marie, pas plus de 160 °C."),
            ("sophie", "Merci, vous goûterez à la cabane."),
        ),
    ),
    DemoPost(
        "benoit",
        BELGIAN_GROUP,
        timedelta(days=6),
        "Les affiches de battue sont posées à toutes les entrées du bois. Il en reste septante au local.",
        like_count=5,
    ),
    DemoPost(
        "loic",
        Audience.PUBLIC,
        timedelta(days=7, hours=5),
        "Quatre heures de montée pour dix minutes avec les chamois. Je recommence demain.",
        photos=("twilight",),
        like_count=21,
        comments=(("claire", "La prochaine fois, je monte avec toi."),),
    ),
    DemoPost(
        "cedric",
        SWISS_GROUP,
        timedelta(days=8),
        "Comptage du vallon terminé : nonante-deux chamois, dont vingt-six cabris.",
        photos=("winter",),
        like_count=4,
    ),
    DemoPost(
        "odile",
        TRACKING_GROUP,
        timedelta(days=9),
        "Sanglier retrouvé après 1 200 m de piste. Marquez l’endroit du tir et ne piétinez pas la voie.",
        like_count=3,
    ),
    DemoPost(
        "mathieu",
        Audience.PUBLIC,
        timedelta(days=12),
        "Trois cents mètres de haie plantés avec l’école du village. Rendez-vous dans cinq ans pour les perdrix.",
        photos=("spring", "dawn"),
        like_count=18,
        comments=(
            ("helene", "Bravo ! Quelles essences ?"),
            ("mathieu", "Aubépine, prunellier, noisetier et cornouiller."),
        ),
    ),
    DemoPost(
        "theo",
        Audience.PUBLIC,
        timedelta(days=15),
        "Permis en poche, 30 sur 31 ! Je cherche une équipe autour de Lons-le-Saunier.",
        like_count=14,
        comments=(("luc", "Félicitations. Fais une demande à l’ACCA du Val, on manque de traqueurs."),),
    ),
)


def get_readers(audience: Audience | DemoGroup) -> tuple[str, ...]:
    if isinstance(audience, DemoGroup):
        return audience.members
    return CLUB_MEMBERS if audience is Audience.FRIENDS else tuple(DEMO_HUNTERS)


def add_post(author: User, demo_post: DemoPost) -> Post:
    group_id = demo_post.audience.id if isinstance(demo_post.audience, DemoGroup) else None
    created_at = get_current_time() - demo_post.age
    post = Post(
        id=uuid4(),
        author=author,
        text=demo_post.text,
        audience=Audience.GROUP if group_id else demo_post.audience,
        group_id=group_id,
        media_keys=[add_photo(author, landscape) for landscape in demo_post.photos],
        created_at=created_at,
        received_at=created_at,
    )
    db.session.add(post)
    return post


def add_comment(post: Post, author: User, text: str, age: timedelta) -> None:
    db.session.add(Comment(id=uuid4(), post=post, author=author, text=text, created_at=get_current_time() - age))
    excerpt = shorten(post.text, NOTIFICATION_EXCERPT_LENGTH, placeholder="…")
    add_notification(author, post.author, NotificationKind.POST_COMMENTED, post.id, excerpt, age)


def add_flag(post: Post, reporter: User, reason: FlagReason, note: str) -> None:
    created_at = post.created_at + REACTION_INTERVAL
    db.session.add(
        ContentFlag(id=uuid4(), post=post, reporter=reporter, reason=reason, note=note, created_at=created_at)
    )


def seed_posts(users: UsersBySubject) -> None:
    for demo_post in POSTS:
        post = add_post(users[demo_post.author], demo_post)
        readers = [subject for subject in get_readers(demo_post.audience) if subject != demo_post.author]
        for subject in sorted(readers)[: demo_post.like_count]:
            db.session.add(Like(post=post, user=users[subject]))
        for comment_number, (subject, text) in enumerate(demo_post.comments, start=1):
            add_comment(post, users[subject], text, demo_post.age - comment_number * REACTION_INTERVAL)
        for subject, reason, note in demo_post.flags:
            add_flag(post, users[subject], reason, note)
