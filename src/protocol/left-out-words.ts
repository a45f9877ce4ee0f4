// A change to this list changes everyone's six words, so two releases could no longer verify each other.
// untranslated: the six words are the same in every language
const GROUPS = [
	// Sex and private parts of the body.
	`affair amniotic arousal backside bloomers bootie breeder breeding bulge bulginess bust
	camisole caress catcall cathouse celibacy celibate cesarean chaste chastity corset deviancy
	deviant dreamboat engorge epidural estrogen explicit facial fantasize feminize fetal flaccid
	fleshy fling flirt fondling footsie frigidity frigidly garter gestate gestation gigolo
	girdle gonad groin grope gyration hardcore humped hunk immodest impotence impotency impotent
	jockstrap kissable kisser kissing knickers lubricant lubricate luridness lustfully lustily
	lustiness lusty mammary mammogram manhood massager mating moaner moaning moistness mooned
	naturist negligee neuter ogle ovary pantyhose playmate plaything pregnancy pregnant preteen
	procreate procurer prude prudishly ravishing rubdown seduce seducing sensually sensuous
	showgirl skimpily skintight straddle swinger thong throbbing unbutton unclad unclothed
	underage underwear underwire undress unisexual unrobed vixen womb`,
	// Violence, weapons and crime.
	`agonize agonizing agony ambush armed arming armory arson avenge avenging backstab battered
	battering bazooka browbeat bruising brute brutishly buckshot bullfight bullwhip bully
	captive captivity carnage cartel casualty chokehold choking cleaver clobber clubbed coerce
	cruelly cruelness cruelty dagger defile defiling degraded degrading demeaning depraved
	depravity desecrate detonate detonator disfigure dynamite enslave eradicate explode
	extortion flogging gag gallows gore gory handcuff handgun hate hatred hazing headless
	headlock headsman henchman humiliate impale imprison jailbird jailbreak jailer jailhouse
	jugular landmine maimed mangle manhandle manhunt marauding mobster musket mutilated
	mutilator oppressed oppressor persecute poison predator prison prowler pummel punisher
	pyromania ravage revenge revolver scalping shank shoplift shrapnel silencer skinless
	skinning slain slapping slashed slashing slit smite smother smuggler smuggling stoning
	strangle sufferer suffering suffocate thrash threaten throttle vendetta vengeful violate
	violation violator wound`,
	// Death and despair.
	`afterlife anguished casket catacomb childless coroner deceased decompose demise depress
	despair disown drown entomb exhume famine graves graveyard grief grieving headstone
	morbidity morbidly mortality mortally mortician mortuary mourner obituary perish reburial
	starved starving undead widow`,
	// Insults and swearing.
	`badass bonehead brownnose bucktooth buffoon chubby chump crazed crazily craziness crazy
	cussed deranged despise detest dingbat ditzy dork douche dwarf dweeb egomaniac expletive
	filth geek glutton goon gutless hunchback hypocrite idiocy imbecile immorally lunacy mannish
	mongrel moocher nerd nutcase oaf obnoxious overeater pauper portly prissy profane profanity
	repugnant repulsive runt savage scrawny scrounger shorty skinny slum spinster stooge
	tightwad traitor tubby twerp unlikable unlovable unloved unlovely unsightly unwanted
	unwomanly unworthy vagrancy vagrantly wimp`,
	// Drink, drugs and gambling.
	`absinthe amaretto barmaid barman barstool bartender boozy brewery cannabis casino coke
	detoxify freebase gambling hangover hash junkie keg liqueur margarita moonshine morphine
	nicotine opium prozac pusher rehab ritalin roulette saloon schnapps scotch sedation sedative
	sherry smoking snort snuff stimulant valium`,
	// Illness, disability and the toilet.
	`aids anemia anemic aneurism armless autism autistic bladder catatonic cesspool chemo cleft
	coma commode conjoined deafness delouse diabetes diabetic disabled discharge dyslexia
	dyslexic embolism epilepsy epileptic excretion excretory fester gangrene geriatric glaucoma
	impaired jaundice latrine laxative lisp maggot malformed neurosis neurotic paralyses
	paralysis paralyze pox rectal roundworm scabbed scabby septic spew sterility syndrome
	upchuck urologist urology zit`,
	// Peoples, faiths and politics, which the next word could turn into a slur.
	`agnostic apache blaspheme blasphemy buddhism buddhist caucasian crusader democrat deport
	diabolic dreadlock eskimo evil exorcism exorcist fascism feminism feminist freemason french
	gentile headscarf islamic islamist kosher marxism native occultist pagan pentagram pope
	powwow pureblood purgatory racism siamese sinner skinhead supremacy tribesman trump turban
	ungodly unholy yiddish`,
];

/** The words of the EFF long list that a parent would not read to a child. */
export const LEFT_OUT_WORDS: ReadonlySet<string> = new Set(
	GROUPS.flatMap((group) => group.split(/\s+/)),
);
