INSERT INTO `categories` (`id`, `kind`, `icon`, `color`, `sort_order`) VALUES
	('groceries', 'expense', 'basket', '#0D9488', 0),
	('dining', 'expense', 'restaurant', '#EA580C', 1),
	('transport', 'expense', 'car', '#0284C7', 2),
	('bills', 'expense', 'receipt', '#7C3AED', 3),
	('shopping', 'expense', 'bag-handle', '#DB2777', 4),
	('health', 'expense', 'medkit', '#0891B2', 5),
	('fun', 'expense', 'game-controller', '#CA8A04', 6),
	('salary', 'income', 'wallet', '#16A34A', 7),
	('other', 'both', 'pricetag', '#62667F', 8);
